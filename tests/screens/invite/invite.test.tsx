import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import QRCode from 'react-native-qrcode-svg';

import { InvitationScreen } from '@/screens/invite/InvitationScreen';
import { MyCodeScreen } from '@/screens/invite/MyCodeScreen';
import { PasteCodeScreen } from '@/screens/invite/PasteCodeScreen';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { buildInvite, buildPerson, INVITE_CODE } from '@tests/support/people-fixtures';
import { renderScreen } from '@tests/support/render';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const invitation = <InvitationScreen route={{ params: { code: INVITE_CODE, source: 'qr' } }} />;
const pressButton = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

describe('InvitationScreen', () => {
  it.each([
    ['invite_own', 422, 'That’s your own code'],
    ['invite_expired', 422, 'This invitation has expired'],
    ['invite_unknown', 404, 'We don’t know this code'],
  ])('explains %s', async (code, status, expectedTitle) => {
    mockApi.get('/invites/{code}', createRefusal(status, { code }));

    await renderScreen(invitation);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('shows why the request was refused', async () => {
    mockApi.get('/invites/{code}', buildPerson());
    mockApi.put(
      '/invites/{code}/redemption',
      createRefusal(422, { message: 'This invitation has expired.' }),
    );
    await renderScreen(invitation);

    await pressButton('Send buddy request');

    expect(await screen.findByRole('alert')).toHaveTextContent('This invitation has expired.');
  });
});

describe('MyCodeScreen', () => {
  beforeEach(() => void mockApi.put('/me/invite', buildInvite()));

  it('copies the invite link', async () => {
    await renderScreen(<MyCodeScreen />);

    await pressButton('Copy link');

    expect(setStringAsync).toHaveBeenCalledWith(buildInvite().url);
  });

  it('encodes the new link after a renewal', async () => {
    const renewed = buildInvite('f'.repeat(32));
    mockApi.delete('/me/invite', () => void mockApi.put('/me/invite', renewed));
    await renderScreen(<MyCodeScreen />);

    await pressButton('New code');
    await pressButton('Renew');

    await waitFor(() => expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(renewed.url));
  });
});

describe('PasteCodeScreen', () => {
  it('opens the invitation of a pasted link', async () => {
    const { onNavigate } = await renderScreen(<PasteCodeScreen />);

    fireEvent.changeText(screen.getByLabelText('Code or link'), buildInvite().url);
    await pressButton('Continue');

    expect(onNavigate).toHaveBeenCalledWith('Invitation', { code: INVITE_CODE, source: 'invite' });
  });

  it('refuses text without a code', async () => {
    await renderScreen(<PasteCodeScreen />);

    fireEvent.changeText(screen.getByLabelText('Code or link'), 'hello');
    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That isn’t a Sepal code/);
  });
});
