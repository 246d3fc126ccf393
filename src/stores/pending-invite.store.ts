import { addEventListener, getLinkingURL } from 'expo-linking';
import { create } from 'zustand';

import { reportError } from '@/adapters/report-error';
import { parseInviteCode } from '@/utils/people/invite-code';

import { openRecordStorage } from './record-storage';

const RECORD_KEY = 'code';
// Outside the session's and the account's records, because a link can arrive before there is an account.
const storage = openRecordStorage<string>('pending-invite/', 1);

/** The code of an opened invite link, kept across restarts until its invitation has been shown. */
export const usePendingInviteStore = create<{ code?: string }>(() => ({ code: undefined }));

async function saveInviteLink(url: string | null): Promise<void> {
  const code = parseInviteCode(url ?? '');
  if (!code) return;
  await storage.write(RECORD_KEY, code).catch(reportError);
  usePendingInviteStore.setState({ code });
}

/** Restores the pending code, and stores the code of the launch link and of every later link. */
export async function watchInviteLinks(): Promise<void> {
  const launchUrl = getLinkingURL();
  addEventListener('url', ({ url }) => void saveInviteLink(url));
  usePendingInviteStore.setState({ code: await storage.read(RECORD_KEY) });
  await saveInviteLink(launchUrl);
}

/** Forgets the pending code. */
export function clearPendingInvite(): void {
  usePendingInviteStore.setState({ code: undefined });
  storage.remove(RECORD_KEY).catch(reportError);
}
