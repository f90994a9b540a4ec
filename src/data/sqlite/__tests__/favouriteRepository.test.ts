import { createTestDevice } from '../../__tests__/testDevice';

const EVENT = { target_type: 'event', target_id: 'jinn' };
const MOSQUE = { target_type: 'mosque', target_id: 'jinn' };

test('lists an event and a mosque of one id separately, newest first, after a relaunch', async () => {
  const { favourites, openRepositories } = await createTestDevice();
  await favourites.toggleFavourite(EVENT);
  await favourites.toggleFavourite(MOSQUE);
  expect(await openRepositories().favourites.listFavourites()).toEqual([MOSQUE, EVENT]);
});

test('removes only the favourite that is toggled again', async () => {
  const { favourites } = await createTestDevice();
  for (const target of [EVENT, MOSQUE, EVENT]) await favourites.toggleFavourite(target);
  expect(await favourites.listFavourites()).toEqual([MOSQUE]);
});

test('leaves one favourite after three concurrent toggles', async () => {
  const { favourites } = await createTestDevice();
  await Promise.all([EVENT, EVENT, EVENT].map(favourites.toggleFavourite));
  expect(await favourites.listFavourites()).toEqual([EVENT]);
});
