import appointmentSoundUrl from "@citrine/app/src/assets/citrine_appointment.wav";
import businessSoundUrl from "@citrine/app/src/assets/citrine_business.wav";

const SOUND_URLS = { appointment: appointmentSoundUrl, business: businessSoundUrl };
const BANNER_ID = "notification-banner";
const BANNER_TIMEOUT_MS = 10_000;
const BANNER_STYLE = `
  position: fixed; top: 8px; left: 8px; z-index: 10000; width: calc(100% - 16px); max-width: 420px;
  display: grid; gap: 2px; padding: 12px 16px; border: 0; border-radius: 18px; cursor: pointer; text-align: left;
  font: 14px/1.35 Roboto, system-ui, sans-serif; color: #272727; background: #fff; box-shadow: 0 6px 24px #0005`;

window.playedSounds = [];

const playSound = async (url) => {
  try {
    await new Audio(url).play();
    window.playedSounds.push(url);
  } catch (error) {
    // A browser blocks audio until the user has interacted with the page.
    if (error.name !== "NotAllowedError") throw error;
  }
};

/** Imitates the system's banner, and plays the notification's sound. Played URLs are kept in `window.playedSounds`. */
export const showBanner = ({ title, body, sound }, onTap) => {
  document.getElementById(BANNER_ID)?.remove();
  const banner = Object.assign(document.createElement("button"), { id: BANNER_ID, style: BANNER_STYLE });
  banner.append(Object.assign(document.createElement("b"), { textContent: title }), body);
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_TIMEOUT_MS);
  if (sound in SOUND_URLS) playSound(SOUND_URLS[sound]);
};
