import { useState } from "react";

import { usePostQuery } from "../../../api/posts";

/**
 * The reference photo that the route's `postId` and `photoIndex` name. `request` holds its fields for the booking.
 * After `discardLook`, the booking is made without it.
 */
export const useLook = ({ postId, photoIndex = 0 }) => {
  const [isAttached, setIsAttached] = useState(Boolean(postId));
  const post = usePostQuery(postId, { skip: !isAttached }).currentData;
  return {
    photoUrl: post?.mediaUrls[photoIndex],
    request: isAttached ? { postId, photoIndex } : {},
    discardLook: () => setIsAttached(false),
  };
};
