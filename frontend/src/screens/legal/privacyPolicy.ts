import { RECENT_RUN_DAYS } from '../../domain/baseline';
import type { LegalDocument } from './types';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  summary:
    'Your runs stay on your phone unless you sign in. Twelve Out has no advertising and no tracking, and your data is never sold.',
  sections: [
    {
      heading: 'On your phone',
      paragraphs: [
        'The app stores each run’s date, start time, distance, duration, type and source; your units, goal, weekly mileage and time zone; and your forecasts, saved scenarios and Monday reports. Forecasts are calculated on the phone, and also on our server when a run arrives from a connected activity service.',
        'The Monday report is scheduled by your phone. It does not pass through a server. Your phone’s own backup may include the app’s data.',
      ],
    },
    {
      heading: 'Health',
      paragraphs: [
        `With your permission, the app reads running workouts from the last ${RECENT_RUN_DAYS} days from Apple Health or Health Connect. It keeps each workout’s identifier, start time, duration and distance. It does not read routes, heart rate or anything else, and never writes to Health.`,
        'Health is read when you ask. With Pro, it is also read when the app opens and in the background. This data is used only for your forecast, mileage and reports. Turning Health off in Settings stops further imports; runs already imported stay.',
      ],
    },
    {
      heading: 'If you sign in',
      paragraphs: [
        'Apple or Google gives us an identifier for your account and, if you share it, your email address. We never see your password. We email you only to send an export you asked for, or to confirm that your account was deleted.',
        'Your runs, including those imported from Health, and your settings, forecasts, scenarios and connection status are then copied to our server, so that they reach your other devices. The server also keeps a record of each signed-in session and, for Apple, an encrypted token that lets us revoke the sign-in.',
        'Server logs record each request’s path, result and timing, with no run data and no IP address. Your IP address is used briefly to limit repeated requests.',
      ],
    },
    {
      heading: 'The activity service',
      paragraphs: [
        'If you connect an activity service, our server stores your identifier there and encrypted access tokens. It fetches your activities, and keeps only the identifier, date, start time, distance, elapsed time and type of each run. Disconnecting removes our access; runs already imported stay.',
      ],
    },
    {
      heading: 'Subscriptions',
      paragraphs: [
        'Your app store handles payment, and we never see your card. If you are signed in, our server keeps your plan, its expiry date, the transaction identifier and an encrypted copy of the receipt.',
      ],
    },
    {
      heading: 'Crash reports',
      paragraphs: [
        'When something goes wrong, the app may send a report to Bugsnag. It holds the type of error, where in the code it happened, and technical details such as the app version, phone model and system version. It holds no runs, times, email address or account identifier.',
      ],
    },
    {
      heading: 'Exporting and deleting',
      paragraphs: [
        'With an account, you can export your data from Settings, free of charge. The export file is deleted from our server after a day.',
        'When a deleted run reaches our server, or you delete it at the connected activity service, we erase its date, start time, distance, duration and type. We keep its identifier, source and time of deletion, so that your other devices remove it too, and any type or exclusion that you set for an imported run. Past forecasts that were based on it keep its distance and duration until you delete your account.',
        'Delete account, in Settings, removes your data from our server and from your phone, and revokes our access to Apple sign-in and the activity service. We keep only a random account identifier, so that your other devices know to clear their copy. Without an account, Erase my data clears the phone.',
      ],
    },
    {
      heading: 'Questions',
      paragraphs: ['Use the developer contact on Twelve Out’s page in your app store.'],
    },
  ],
};
