import type { Country } from '@/types/records';

export interface PhoneNumber {
  /** The key of its name and description under `safety:services`. */
  service:
    | 'emergency'
    | 'emergencyMobile'
    | 'emergencyAlternative'
    | 'ambulance'
    | 'nhs111'
    | 'healthline'
    | 'healthdirect'
    | 'spineLine'
    | 'samaritans'
    | 'shout'
    | 'looseHeadz'
    | 'childline'
    | 'lifeline'
    | 'pieta'
    | 'irishTextLine'
    | 'needToTalk'
    | 'youthline'
    | 'kidsHelpline'
    | 'sadag'
    | 'crisisLine'
    | 'kidsHelpPhone';
  number: string;
  channel: 'call' | 'text';
  /** The page on which the number was read; null where only a second-hand listing was seen. */
  sourceUrl: string | null;
}

interface CountryNumbers {
  emergency: PhoneNumber[];
  /** Empty where the country has no national urgent-advice line. */
  urgent: PhoneNumber[];
  support: PhoneNumber[];
}

function createNumber(
  service: PhoneNumber['service'],
  number: string,
  sourceUrl: string | null,
  channel: PhoneNumber['channel'] = 'call',
): PhoneNumber {
  return { service, number, channel, sourceUrl };
}

const NHS_WALES = 'https://111.wales.nhs.uk/Encyclopaedia/c/article/concussion/';
const ENGLAND_RUGBY_NEWS = 'https://englandrugby.com/follow/news-and-media';
const BELFAST_TRUST = 'https://belfasttrust.hscni.net/service/emergency-departments/';
const UK_SUPPORT_LIST = 'https://www.kickstherapy.com/blog/mental-health-crisis-resources-uk';
const HSE = 'https://www2.hse.ie/conditions/chest-pain';
const PARENT_HUB =
  'https://parenthubdonegal.ie/blog/24-7-text-line-launched-to-support-mental-health/';
const SCOOP =
  'http://www.scoop.co.nz/stories/PA1706/S00527/single-phone-number-to-access-support-services.htm';
const NSW_HEALTH =
  'http://www.cclhd.health.nsw.gov.au/Pages/Where-to-go-if-you-are-hurt-or-sick.aspx';
const VICTORIA_HEALTH =
  'https://www.health.vic.gov.au/mental-health-services/telephone-and-online-services';
const TREK_MEDICS = 'https://trekmedics.org/database/south_africa/';
const CANADA_NEWSWIRE =
  'https://www.newswire.ca/news-releases/government-of-canada-launches-three-digit-suicide-crisis-helpline-896472116.html';

const UK_SUPPORT = [
  createNumber('samaritans', '116 123', UK_SUPPORT_LIST),
  createNumber('shout', '85258', UK_SUPPORT_LIST, 'text'),
  createNumber('childline', '0800 1111', null),
];

const GREAT_BRITAIN: CountryNumbers = {
  emergency: [createNumber('emergency', '999', NHS_WALES)],
  urgent: [
    createNumber(
      'nhs111',
      '111',
      `${ENGLAND_RUGBY_NEWS}/launch-of-uk-concussion-guidelines-for-grassroots-sport`,
    ),
  ],
  support: UK_SUPPORT,
};

export const PHONE_NUMBERS: Record<Country, CountryNumbers> = {
  england: {
    ...GREAT_BRITAIN,
    support: [
      ...UK_SUPPORT,
      createNumber(
        'looseHeadz',
        '85258',
        `${ENGLAND_RUGBY_NEWS}/hundreds-of-looseheadz-mental-health-leads`,
        'text',
      ),
    ],
  },
  scotland: GREAT_BRITAIN,
  wales: GREAT_BRITAIN,
  northernIreland: {
    emergency: [createNumber('emergency', '999', BELFAST_TRUST)],
    urgent: [],
    support: [
      createNumber('lifeline', '0808 808 8000', 'http://contactni.com/projects/lifeline.php'),
      ...UK_SUPPORT,
    ],
  },
  ireland: {
    emergency: [
      createNumber('emergency', '112', HSE),
      createNumber('emergencyAlternative', '999', HSE),
    ],
    urgent: [],
    support: [
      createNumber('samaritans', '116 123', null),
      createNumber('pieta', '1800 247 247', null),
      createNumber('irishTextLine', '50808', PARENT_HUB, 'text'),
      createNumber('childline', '1800 66 66 66', null),
    ],
  },
  newZealand: {
    emergency: [createNumber('emergency', '111', null)],
    urgent: [createNumber('healthline', '0800 611 116', null)],
    support: [
      createNumber('needToTalk', '1737', SCOOP),
      createNumber('youthline', '0800 376 633', null),
    ],
  },
  australia: {
    emergency: [createNumber('emergency', '000', NSW_HEALTH)],
    urgent: [createNumber('healthdirect', '1800 022 222', NSW_HEALTH)],
    support: [
      createNumber('lifeline', '13 11 14', VICTORIA_HEALTH),
      createNumber('kidsHelpline', '1800 55 1800', VICTORIA_HEALTH),
    ],
  },
  southAfrica: {
    emergency: [
      createNumber('emergencyMobile', '112', TREK_MEDICS),
      createNumber('ambulance', '10177', TREK_MEDICS),
    ],
    urgent: [
      createNumber('spineLine', '0800 678 678', 'http://boksmart.co.za/content/boksmart-spineline'),
    ],
    support: [createNumber('sadag', '0800 567 567', null), createNumber('childline', '116', null)],
  },
  usa: {
    emergency: [createNumber('emergency', '911', null)],
    urgent: [],
    support: [createNumber('crisisLine', '988', null)],
  },
  canada: {
    emergency: [createNumber('emergency', '911', null)],
    urgent: [],
    support: [
      createNumber('crisisLine', '988', CANADA_NEWSWIRE),
      createNumber('kidsHelpPhone', '1-800-668-6868', null),
    ],
  },
  // No number works everywhere, so the screens tell the player to call their local one.
  other: { emergency: [], urgent: [], support: [] },
};

/** Returns the `tel:` or `sms:` URL that opens the phone's dialler or messages on `phoneNumber`. */
export function getPhoneUrl({ channel, number }: PhoneNumber): string {
  return `${channel === 'call' ? 'tel' : 'sms'}:${number.replace(/\D/g, '')}`;
}
