import { DAY, HOUR } from "@citrine/core/time";

import { publish } from "../kit/posts.js";
import { seededRandom } from "../kit/random.js";
import { uploadDrawing } from "./pictures.js";

const CAPTIONS = {
  es: [
    "Recién terminado. ¡Gracias por la confianza!",
    "Así empezamos la semana ✨",
    "Nos encanta cómo ha quedado.",
    "Quedan huecos esta semana.",
    "Un cambio que llevaba tiempo pensando.",
    "Con calma y buena luz, todo sale mejor.",
  ],
  fr: [
    "Tout juste terminé. Merci pour votre confiance !",
    "On adore le résultat ✨",
    "Il reste quelques créneaux cette semaine.",
  ],
  en: [
    "Fresh off the chair. Thanks for trusting us!",
    "Love how this one turned out ✨",
    "A few openings left this week.",
  ],
};

const FOLLOWED_BY_DEMO_CLIENTS = 6;
const PENDING_REQUEST_COUNT = 2;

const planPosts = (timeline, salon, counts) => {
  const { owner, business, services, team, town } = salon;
  const random = seededRandom(`${business.name} posts`);
  const draw = () => uploadDrawing(owner, business.category, random.fraction());

  const plan = (kind, age, photoCount) =>
    timeline.at(timeline.now - age, async () =>
      publish(salon, {
        kind,
        mediaUrls: await Promise.all(Array.from({ length: photoCount }, draw)),
        caption: random.pick(CAPTIONS[town.locale]),
        serviceId: random.pick(services).id,
        staffId: random.pick(team).id,
      }),
    );
  for (let index = 0; index < counts.posts; index += 1)
    plan("post", index * 4 * DAY + random.below(2 * DAY), index === 0 ? counts.photos : 1);
  for (let index = 0; index < counts.stories; index += 1) plan("story", random.below(4 * HOUR), 1);
};

/** Posts and stories for every business, and followers for them. The demo clients follow the first few. */
export const planShowcases = (timeline, salons, { townsfolk, demoClients }) => {
  const random = seededRandom("followers");
  for (const [index, salon] of salons.entries()) {
    const isFollowed = index < FOLLOWED_BY_DEMO_CLIENTS;
    planPosts(
      timeline,
      salon,
      isFollowed ? { posts: index === 0 ? 9 : 3, photos: 3, stories: 2 } : { posts: 3, photos: 1, stories: 0 },
    );

    const followerAccounts = townsfolk.get(salon.town).filter(() => random.chance(isFollowed ? 0.8 : 0.3));
    for (const follower of [...followerAccounts, ...(isFollowed ? demoClients : [])]) {
      timeline.at(timeline.now - DAY, () => follower.put(`${salon.path}/follow`));
    }
    const approvedFollowers = salon.business.isPrivate ? followerAccounts.slice(PENDING_REQUEST_COUNT) : [];
    for (const follower of approvedFollowers) {
      timeline.at(timeline.now - 20 * HOUR, () => salon.owner.put(`${salon.path}/followers/${follower.id}`));
    }
  }
};
