import { useIsTablet } from "../../../hooks";
import { space } from "../../../theme";
import Column from "../../atoms/Column/Column";
import PagedList from "../PagedList/PagedList";
import PostTile from "./PostTile";
import { styles } from "./styles";

const renderTile = (post) => <PostTile post={post} />;

/** A virtualised grid of thumbnails for a paged `query` of posts. It takes the props of `PagedList`. */
const PostGrid = ({ header, ...listProps }) => (
  <PagedList
    columns={useIsTablet() ? 4 : 3}
    gap={space.hair}
    renderItem={renderTile}
    skeletonShape="thumbnail"
    header={header ? <Column style={styles.header}>{header}</Column> : null}
    {...listProps}
  />
);

export default PostGrid;
