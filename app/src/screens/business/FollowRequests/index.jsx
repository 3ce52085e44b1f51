import Followers from "../Followers";

const FollowRequests = ({ route }) => <Followers route={route} initialList="pending" />;

export default FollowRequests;
