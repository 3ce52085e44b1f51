import { fold } from "../../db/fold.js";

// Words that say nothing of what a column holds, as in "Nombre del cliente" or "Phone 1 - Value".
const FILLER =
  /\b(?:\d+|value|number|numero|num|no?|ndeg|of|de|del|du|la|y|et|and|s|clien(?:t|te|ta)|customer|contacto?|primary|principale?)\b/g;

const PHONE = "(?:(?:tele)?phone|telefonos?|tel|telf|tlf|tlfno|tfno)";
const PLACE = "(?:home|work|business|other|landline|fijo|casa|trabajo|fixe|domicile|bureau)";

const KINDS = Object.entries({
  fullName:
    "(?:full|display)name|namesurname|nombre(?:completo|apellidos?)|apellidos?nombre|nom(?:complet|prenoms?)|prenomnom",
  firstName: "(?:first|given|fore)names?|prenoms?|primernombre|nombrepila",
  middleName: "(?:middle|additional)name|segundonombre|deuxiemeprenom",
  lastName: "(?:last|family|sur)names?|(?:primer|segundo|1er|2o)?apellidos?\\d?|apellido[pm]aterno|nomfamille",
  name: "names?|nombres?|noms?",
  mobile: `${PHONE}?(?:mobile|cell|movil|celular|portable|cellulaire|gsm|whatsapp)${PHONE}?\\d?`,
  phone: `${PLACE}?${PHONE}${PLACE}?\\d?|landline|fijo|fixe`,
  email:
    "(?:adresse|direccion)?(?:e?mail|correo|courriel|mel)(?:address|electronico|electronique|e)?\\d?|adresseelectronique",
  notes:
    "notes?|notas?|memo|comments?|remarks?|comentarios?|observacion(?:es)?|commentaires?|remarques?|observations?|obs",
}).map(([kind, pattern]) => [kind, new RegExp(`^(?:${pattern})$`)]);

const LONGEST_HEADING = 60;

/** What a heading in English, Spanish or French announces, if we know it. */
export const kindOf = (heading) => {
  const words = fold(heading.slice(0, LONGEST_HEADING).normalize())
    .replace(/\(.*\)|[^a-z\d]/g, " ")
    .trim();
  if (/^(?:clien(?:t|te|ta)|customer|contacto?)$/.test(words)) return "person";
  const key = words.replace(FILLER, "").replaceAll(" ", "");
  return KINDS.find(([, pattern]) => pattern.test(key))?.[0];
};

const nameFields = (has) => {
  if (has("firstName") && has("lastName")) return { firstName: "name", lastName: "lastName" };
  if (has("fullName")) return { fullName: "name", middleName: "ignore" };
  // "Nom" is the surname beside "Prénom", but "Nombre" is the first name beside "Apellidos".
  if (has("firstName")) return { firstName: "name", name: "lastName" };
  return { [has("name") ? "name" : "person"]: "name", lastName: "lastName" };
};

/** The field that each column seems to hold. */
export const matchColumns = (headings) => {
  const kinds = headings.map(kindOf);
  const names = nameFields((kind) => kinds.includes(kind));
  const fields = { middleName: "name", mobile: "mobile", phone: "phone", email: "email", notes: "notes", ...names };
  return kinds.map((kind) => fields[kind]);
};
