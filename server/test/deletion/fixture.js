import { randomInt, randomUUID } from "node:crypto";

import { addDays } from "@citrine/core/time";
import { reportBusiness, reportPost } from "@citrine/dev/kit/moderation.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { uploadPicture } from "@citrine/dev/kit/pictures.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";
import { buildSeriesRequest } from "@citrine/dev/kit/series.js";
import { joinTeam, takeDayOff } from "@citrine/dev/kit/team.js";

import { changeContact } from "../support/changeContact.js";

const FULL_DAY = addDays(TUESDAY, 2);

const generateText = (prefix) => `${prefix}${randomUUID().slice(0, 8)}`;
const generatePhone = () => `+346${randomInt(10_000_000, 100_000_000)}`;

/** Sends a create with an Idempotency-Key, so that its reply is saved. */
const postWithKey = (person, path, body) => person.post(path, body, { "idempotency-key": randomUUID() });

/** Fills in every field of a profile. Returns the caller with its unique `name`, `personalTexts` and `pictureUrls`. */
const completeProfile = async (server, person, name) => {
  const [phone, homeLabel, pushToken] = [generatePhone(), generateText("Barrio"), generateText("push")];
  const pictureUrls = [await uploadPicture(person), await uploadPicture(person)];
  await person.patch("/me", { displayName: name, homeLabel, pushToken, avatarUrl: pictureUrls[0] });
  await changeContact(server, person, phone);
  await person.attempt.post("/invites/accept", { code: "7KQMX4TB" });
  return { ...person, name, personalTexts: [name, person.identifier, phone, homeLabel, pushToken], pictureUrls };
};

const createSalon = async (server) => {
  const names = [generateText("Lucia"), generateText("Marco")];
  const business = { address: generateText("Calle"), phone: generatePhone() };
  const salon = await openSalon(server, { team: names, business });
  const owner = await completeProfile(server, salon.owner, names[0]);
  const member = await completeProfile(server, await joinTeam(server, salon, salon.team[1]), names[1]);

  const [logoUrl, photoUrl] = [await uploadPicture(owner), await uploadPicture(owner)];
  await owner.patch(salon.path, { pictureUrl: logoUrl });
  const post = await postWithKey(owner, `${salon.path}/posts`, {
    kind: "post",
    mediaUrls: [photoUrl],
    caption: `By ${owner.name}`,
    serviceId: salon.service.id,
    staffId: salon.team[1].id,
  });
  const story = await publish(salon, { kind: "story" });
  await takeDayOff(salon, null, FULL_DAY);

  owner.personalTexts.push(business.address, business.phone);
  owner.pictureUrls.push(logoUrl, photoUrl, ...story.mediaUrls);
  return { salon, owner, member, post, story };
};

const addAppointments = async ({ salon, owner, post }, client) => {
  const details = { staffId: salon.team[1].id, note: `Ask for ${client.name}`, postId: post.id };
  const upcoming = await postWithKey(client, "/appointments", salon.request("09:00", details));
  const completed = await postWithKey(client, "/appointments", salon.request("10:00", details));
  await owner.post(`/appointments/${completed.id}/status`, { status: "completed" });

  const entriesPath = `${salon.path}/cash-entries`;
  const payment = { type: "income", amount: "25", method: "card", appointmentId: completed.id };
  const duplicateEntry = await postWithKey(owner, entriesPath, payment);
  await owner.post(`${entriesPath}/${duplicateEntry.id}/void`, { reason: `${client.name} paid twice` });
  await postWithKey(owner, entriesPath, { ...payment, description: client.name });
  await owner.post(`${salon.path}/cash/${duplicateEntry.dayKey}/close`, {});

  const series = buildSeriesRequest(salon, "11:00", { clientRecordId: upcoming.clientRecordId, visitCount: 2 });
  await postWithKey(owner, `${salon.path}/series`, series);
  await postWithKey(client, `${salon.path}/waitlist`, {
    serviceId: salon.service.id,
    staffId: salon.team[1].id,
    date: FULL_DAY,
  });

  const offlineClient = await postWithKey(owner, `${salon.path}/clients`, { name: generateText("Noa") });
  await salon.bookManually("09:00", { clientRecordId: offlineClient.id });
  await takeDayOff(salon, salon.team[0], TUESDAY);
  return { offlineClient };
};

const addSocialActivity = async (server, { salon, post, story }, client) => {
  await client.put(`${salon.path}/follow`);
  await client.put(`/posts/${story.id}/seen`);
  await client.put(`${salon.path}/mute`);
  await reportPost(client, post, { text: `Signed, ${client.name}` });

  const blockedUser = await signUp(server);
  await blockedUser.put(`${salon.path}/follow`);
  await reportBusiness(await signUp(server), salon.business);
  await salon.owner.put(`${salon.path}/blocks/${blockedUser.id}`);

  const otherSalon = await openSalon(server);
  await client.put(`${otherSalon.path}/follow`);
  await otherSalon.owner.put(`${otherSalon.path}/blocks/${client.id}`);
};

/** An `owner`, a team `member` and a `client` who have rows in every table that refers to users or businesses. */
export const createFixture = async (server) => {
  const business = await createSalon(server);
  const client = await completeProfile(server, await signUp(server), generateText("Elena"));
  const appointments = await addAppointments(business, client);
  await addSocialActivity(server, business, client);
  await server.settle();
  return { ...business, ...appointments, client };
};
