/** The privacy page. Change it together with the code that it describes; see docs/privacy.md. */
export const PRIVACY_TOPICS = [
  {
    icon: 'phone-portrait-outline',
    title: 'On your phone',
    paragraphs: [
      'Your tracks and photos stay on this phone until you switch Live on or press Upload. As a guest, nothing you record reaches our server. If you back up an iPhone, the backup includes them.',
      'Gustline uses your location in the background only while you record.',
    ],
  },
  {
    icon: 'radio-outline',
    title: 'When you go live',
    paragraphs: [
      'Live is off at the start of every session. Once it is on, riders with an account see your name, position, statistics and track. You can limit this to friends: riders you follow who follow you back.',
      'If you switch the follow link on, anyone who has it sees the same without an account, even when you limit Live to friends. Friends and the link also see your battery level and status.',
      'Stop removes your position as soon as your phone can reach our server with Gustline open. Until then, or if your phone goes silent, others see it for 10 minutes, and friends and your link for 24 hours, so that they can find you. They also keep it if you stop while asking for a pickup or help. You can erase it in Settings.',
    ],
  },
  {
    icon: 'cloud-upload-outline',
    title: 'When you upload',
    paragraphs: [
      'Only you can open your uploaded tracks and photos. Riders with an account see your name, sport, result and date in High Scores. Your followers see your personal bests and summaries of recent sessions, without coordinates.',
      'Photos carry the position where you took them, also the copy in your photo library. A shared GPX file holds your whole track; the image card holds no coordinates.',
    ],
  },
  {
    icon: 'person-outline',
    title: 'Your account',
    paragraphs: [
      'We store your e-mail address, name, settings, follows, blocks and reports, and your password in scrambled form. Other riders can find you by name and never see your e-mail address. We only write to send a password reset code.',
      'To show riders near you, the app tells our server the map area you look at or your rough position. Neither is stored.',
      'You can export your sessions, or delete your account and everything in it, in Settings.',
    ],
  },
  {
    icon: 'globe-outline',
    title: 'Other companies',
    paragraphs: [
      'Google draws the maps, so it learns which area you look at. Bugsnag receives a technical report when the app fails, with your phone’s model and a random ID, but without your position, name or sign-in. There are no ads and no advertising trackers.',
    ],
  },
] as const;
