import { api } from "./api";

const updatePage = (page, updateItems) => ({ ...page, items: updateItems(page.items) });
const updatePages = (data, updateItems) => ({
  ...data,
  pages: data.pages.map((page) => updatePage(page, updateItems)),
});
const updateRecord = (record, updateItems) => (record && updateItems([record])[0]) ?? null;

const UPDATERS_BY_ENDPOINT = {
  feed: updatePages,
  stories: updatePage,
  businessPosts: updatePages,
  businessStories: updatePage,
  post: updateRecord,
  nearby: updatePages,
  followedBusinesses: updatePages,
};

const POST_ENDPOINTS = ["feed", "stories", "businessPosts", "businessStories", "post"];

/**
 * Applies `updateItems` to every cache entry of `endpointNames`. Entries without a subscriber are included, because
 * they are persisted for offline reading.
 */
export const updateCachedItems = (endpointNames, updateItems) => (dispatch, getState) => {
  for (const endpointName of endpointNames) {
    const updateEntry = (data) => UPDATERS_BY_ENDPOINT[endpointName](data, updateItems);
    for (const queryArg of api.util.selectCachedArgsForQuery(getState(), endpointName)) {
      dispatch(api.util.updateQueryData(endpointName, queryArg, updateEntry));
    }
  }
};

/** Removes the items that match `predicate`. A matching single-record entry becomes null. */
export const evictItems = (endpointNames, predicate) =>
  updateCachedItems(endpointNames, (items) => items.filter((item) => !predicate(item)));

export const evictPost = (postId) => evictItems(POST_ENDPOINTS, ({ id }) => id === postId);

export const evictPostsByAuthor = (businessId, endpointNames = POST_ENDPOINTS) =>
  evictItems(endpointNames, ({ authorBusinessId }) => authorBusinessId === businessId);

/** Builds an `onQueryStarted` that dispatches `createAction(queryArg, data)` when the request succeeds. */
export const dispatchOnSuccess =
  (createAction) =>
  (queryArg, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(createAction(queryArg, data)),
      // The mutation's caller reports the error.
      () => {},
    );
