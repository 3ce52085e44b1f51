import { DAY, HOUR } from "@citrine/core/time";

import { reportBusiness, reportPost, signInModerator } from "../kit/moderation.js";
import { publish } from "../kit/posts.js";
import { MODERATOR_EMAIL } from "./logins.js";
import { uploadDrawing } from "./pictures.js";

const publishWithCaption = async (salon, caption, seed) =>
  publish(salon, { caption, mediaUrls: [await uploadDrawing(salon.owner, salon.business.category, seed)] });

/** Adds the demo moderator, one actioned report and three open ones, on businesses that no demo login follows. */
export const planReports = (server, timeline, salons, { townsfolk }) => {
  const [spammer, impostor] = salons.slice(-2);
  const [firstReporter, secondReporter] = townsfolk.get(spammer.town);

  timeline.at(timeline.now - 3 * DAY, async () => {
    const post = await publishWithCaption(spammer, "Win a free phone! Send us your card number to enter.", 0.3);
    await reportPost(firstReporter, post, { text: "They ask for card numbers." });
    const moderator = await signInModerator(server, MODERATOR_EMAIL);
    await moderator.decide(post, "actioned");
  });
  timeline.at(timeline.now - 5 * HOUR, async () => {
    const post = await publishWithCaption(spammer, "10,000 followers for $20!!! Message us now 🔥🔥🔥", 0.6);
    await reportPost(firstReporter, post, { text: "Nothing to do with their work." });
    await reportPost(secondReporter, post, { reason: "fake", text: "This photo is from another studio." });
  });
  timeline.at(timeline.now - 2 * HOUR, () =>
    reportBusiness(secondReporter, impostor.business, { text: "I went to this address and found no studio." }),
  );
};
