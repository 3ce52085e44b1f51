import { api } from "./api";

const updatePage = (page, updatePosts) => ({ ...page, items: updatePosts(page.items) });
const updatePages = (data, updatePosts) => ({
  ...data,
  pages: data.pages.map((page) => updatePage(page, updatePosts)),
});
const updateSinglePost = (post, updatePosts) => (post && updatePosts([post])[0]) ?? null;

const UPDATERS_BY_ENDPOINT = {
  feed: updatePages,
  stories: updatePage,
  businessPosts: updatePages,
  businessStories: updatePage,
  post: updateSinglePost,
};

/**
 * Applies `updatePosts` to every cache entry of `endpointNames`. Entries without a subscriber are included, because
 * they are persisted for offline reading.
 */
export const updateCachedPosts =
  (updatePosts, endpointNames = Object.keys(UPDATERS_BY_ENDPOINT)) =>
  (dispatch, getState) => {
    for (const endpointName of endpointNames) {
      const updateEntry = (data) => UPDATERS_BY_ENDPOINT[endpointName](data, updatePosts);
      for (const queryArg of api.util.selectCachedArgsForQuery(getState(), endpointName)) {
        dispatch(api.util.updateQueryData(endpointName, queryArg, updateEntry));
      }
    }
  };

/** Removes the posts and stories that match `predicate`. A matching `post` entry becomes null. */
export const evictPosts = (predicate, endpointNames) =>
  updateCachedPosts((posts) => posts.filter((post) => !predicate(post)), endpointNames);

/** Builds an `onQueryStarted` that dispatches `createAction(queryArg, data)` when the request succeeds. */
export const dispatchOnSuccess =
  (createAction) =>
  (queryArg, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(createAction(queryArg, data)),
      // The mutation's caller reports the error.
      () => {},
    );
