import { POSITIONS } from '../../dev/fakes/deviceSimulator';
import { SHIPPED_CONTENT } from '../support/fixtures';
import type { PhoneDriver } from '../support/PhoneDriver';
import { GRANTED, openLink, type Scenario } from './scenario';

const LONGEST_MOSQUE = SHIPPED_CONTENT.mosques.reduce((longest, mosque) =>
  mosque.name_en.length > longest.name_en.length ? mosque : longest,
);

const openMosques = (phone: PhoneDriver) => phone.openTab('mosques');

export const MOSQUE_SCENARIOS: Scenario[] = [
  { name: 'location-rationale', open: openMosques },
  { name: 'mosques', isMain: true, launch: GRANTED, open: openMosques },
  {
    name: 'mosques-not-asked',
    launch: { settings: { has_seen_location_rationale: true } },
    open: openMosques,
  },
  { name: 'mosques-blocked', launch: { locationPermission: 'blocked' }, open: openMosques },
  {
    name: 'mosques-approximate-far-away',
    launch: { ...GRANTED, isLocationPrecise: false, position: POSITIONS.london },
    open: openMosques,
  },
  {
    name: 'mosques-cached',
    launch: GRANTED,
    async open(phone) {
      await openMosques(phone);
      await phone.getText(phone.strings.mosques.byDistance).waitFor();
      await phone.updateInBackground({ areLocationServicesEnabled: false });
    },
  },
  {
    name: 'mosques-map',
    launch: GRANTED,
    async open(phone) {
      await openMosques(phone);
      await phone.chooseOption(phone.strings.map.map);
      await phone.page
        .getByTestId('map')
        .getByRole('button', { name: /Mosque$|^مسجد/ })
        .first()
        .dispatchEvent('click');
    },
  },
  {
    name: 'mosque-historic',
    isMain: true,
    launch: GRANTED,
    open: (phone) => openLink(phone, 'mosque/jinn-mosque'),
  },
  {
    name: 'mosque-longest-name-no-map-app',
    launch: { hasMapApp: false },
    async open(phone) {
      await openLink(phone, `mosque/${LONGEST_MOSQUE.id}`);
      await phone.tapButton(phone.strings.directions.openExternal);
    },
  },
];
