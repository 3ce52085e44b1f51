export const presentClient = (row) => ({
  id: row.id,
  businessId: row.businessId,
  userId: row.userId,
  name: row.name,
  phone: row.phone,
  email: row.email,
  notes: row.notes,
  visitCount: row.visitCount,
  noShowCount: row.noShowCount,
  lastVisitAt: row.lastVisitAt,
  totalSpent: row.totalSpent,
  createdAt: row.createdAt,
});
