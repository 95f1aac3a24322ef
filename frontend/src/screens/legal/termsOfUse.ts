import type { LegalDocument } from './types';

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  summary:
    'Twelve Out gives estimates, not guarantees or medical advice. By using the app, you agree to these terms.',
  sections: [
    {
      heading: 'Forecasts are estimates',
      paragraphs: [
        'Today’s time comes from a published race-prediction formula applied to one of your runs. The 12-week time adds an assumed gain based on your weekly mileage. The course, the weather, your health and your training all affect what you really run.',
      ],
    },
    {
      heading: 'Your health comes first',
      paragraphs: [
        'Targets, paces and what-if scenarios are general information. They know nothing about your injuries or medical history, and you follow them at your own risk. Build up gradually, stop if something hurts, and ask a doctor if you are unsure whether hard running is safe for you.',
      ],
    },
    {
      heading: 'Free and Pro',
      paragraphs: [
        'Your time today and in 12 weeks for one goal distance is free, as are sign-in, sync, the Monday report, and exporting or deleting your data.',
        'Where it is offered, Twelve Out Pro is a yearly or weekly subscription. Your app store charges the price shown when you confirm, and again each period until you cancel. To avoid the next charge, cancel in your app store’s subscription settings at least 24 hours before the period ends. Refunds follow your app store’s rules.',
        'When Pro ends, its features lock and automatic imports stop. Nothing is deleted. Deleting the app or your account does not cancel a subscription.',
      ],
    },
    {
      heading: 'Your account and data',
      paragraphs: [
        'An account is optional. Without one, your data exists only on your phone and is lost if you remove the app.',
        'Your runs belong to you. You allow us to store and process them only to provide the app, as the privacy policy describes. Do not use anyone else’s account, or try to disrupt the service.',
      ],
    },
    {
      heading: 'Availability',
      paragraphs: [
        'Sync and imports rely on your connection and on other companies’ services, which have their own terms and may be interrupted. The app is provided as it is. Nothing here limits the rights that consumer law gives you.',
      ],
    },
    {
      heading: 'Changes and questions',
      paragraphs: [
        'If these terms change, the new version appears here with an app update. For questions, use the developer contact on Twelve Out’s page in your app store.',
      ],
    },
  ],
};
