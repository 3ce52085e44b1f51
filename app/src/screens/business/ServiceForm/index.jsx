import { useI18n } from "../../../hooks";
import ServiceEditor from "./ServiceEditor";
import WithOffer from "./WithOffer";

const ServiceForm = ({ navigation, route }) => {
  const { t } = useI18n();
  const serviceId = route.params?.serviceId;
  const title = t(serviceId ? "services.edit" : "services.new");

  return (
    <WithOffer title={title}>
      {({ business, services, team }) => (
        <ServiceEditor
          title={title}
          business={business}
          services={services}
          team={team}
          service={services.find(({ id }) => id === serviceId)}
          onSaved={navigation.goBack}
        />
      )}
    </WithOffer>
  );
};

export default ServiceForm;
