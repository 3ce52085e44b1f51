/** What each kind of business tends to offer, as the name's key and its minutes. Prices vary too much to suggest. */
export const USUAL_SERVICES = {
  hair: { cutAndFinish: 45, blowDry: 30, colour: 90, highlights: 120 },
  barber: { haircut: 30, beardTrim: 20, cutAndBeard: 45, shave: 30 },
  nails: { manicure: 30, gelPolish: 45, pedicure: 45, nailExtensions: 90 },
  beauty: { facial: 60, legWax: 30, bodyScrub: 45 },
  brows_lashes: { browShaping: 20, browLamination: 45, lashLift: 60, lashExtensions: 120 },
  makeup: { eventMakeUp: 60, bridalMakeUp: 90, makeUpLesson: 60 },
  tattoo: { consultation: 30, smallTattoo: 60, halfDay: 240, touchUp: 30 },
  piercing: { earPiercing: 20, nosePiercing: 20, jewelleryChange: 15 },
  massage: { relaxingMassage: 60, deepTissue: 60, backAndNeck: 30 },
  other: { consultation: 30, session: 60 },
};
