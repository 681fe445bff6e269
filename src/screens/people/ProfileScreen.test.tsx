import { fireEvent, screen } from '@testing-library/react-native';

import type { Profile } from '@/services/api/types';
import { buildErrorResponse } from '@/testing/fakeApi';
import { buildPage, buildProfile, JONAS, MAYA } from '@/testing/fixtures';
import { renderScreen, renderTab } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

async function renderProfile(fields: Partial<Profile> = {}) {
  const profile = buildProfile({ ...JONAS, ...fields });
  const testStore = createTestStore();
  testStore.api.respond(`GET /users/${profile.id}`, profile);
  testStore.api.respond(`GET /users/${profile.id}/lists`, buildPage([]));
  await renderScreen({ name: 'Profile', params: { userId: profile.id } }, testStore);
  await screen.findByRole('heading', { name: profile.displayName });
  return testStore;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openReportSheet() {
  const testStore = await renderProfile();
  await pressButton('More options');
  await pressButton('Report');
  return testStore;
}

it('shows exact counts', async () => {
  await renderProfile({ followerCount: 10_234 });

  expect(screen.getByRole('button', { name: '10,234 Followers' })).toBeOnTheScreen();
});

it('offers to follow a follower back', async () => {
  await renderProfile({ isFollower: true });

  expect(screen.getByRole('button', { name: 'Follow back Jonas Lind' })).toBeOnTheScreen();
});

it('counts a follow before the server confirms it', async () => {
  await renderProfile({ followerCount: 127 });

  await pressButton('Follow Jonas Lind');

  expect(await screen.findByRole('button', { name: '128 Followers' })).toBeOnTheScreen();
});

it.each([/^Follow Maya/, 'Message', 'More options'])(
  "has no %s button on the user's own profile",
  async (name) => {
    await renderProfile(MAYA);

    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  },
);

it('keeps Settings reachable offline', async () => {
  await renderTab('OwnProfile', createTestStore({ isOnline: false }));

  await pressButton('Settings');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('says that a deleted account is no longer available', async () => {
  const { api } = await renderScreen({ name: 'Profile', params: { userId: JONAS.id } });

  api.respond(`GET /users/${JONAS.id}`, buildErrorResponse(404, 'not_found'));

  expect(await screen.findByText('This account is no longer available')).toBeOnTheScreen();
});

it("restores a blocked user's profile on Unblock", async () => {
  const { api } = await renderProfile({ isBlocked: true });
  api.respond(`DELETE /users/${JONAS.id}/block`, null);
  api.respond(`GET /users/${JONAS.id}`, buildProfile(JONAS));

  await pressButton('Unblock');

  expect(await screen.findByRole('button', { name: 'Follow Jonas Lind' })).toBeOnTheScreen();
});

describe('reporting', () => {
  it('needs a reason', async () => {
    await openReportSheet();

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('names the length limit of the details', async () => {
    await openReportSheet();

    fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'x'.repeat(501));

    expect(screen.getByRole('alert')).toHaveTextContent(/500/);
  });

  it('asks before discarding typed details', async () => {
    await openReportSheet();
    fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Sells fake tickets');

    await pressButton('Dismiss');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
