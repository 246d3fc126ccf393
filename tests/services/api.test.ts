import { onlineManager } from '@tanstack/react-query';

import type { Me } from '@/dtos';
import { api } from '@/services/api';
import { signIn, signOut, useSessionStore } from '@/stores/session.store';
import { createDeferred } from '@tests/support/deferred';
import { buildMe, buildPage } from '@tests/support/fixtures';
import { createNetworkFailure, createRefusal, mockApi, mockTransport } from '@tests/support/mock-api';
import { signInTestUser } from '@tests/support/session';

const credentials = { email: 'mara@example.com', password: 'password' };

describe('requests', () => {
  it('carry the token of the signed-in account', async () => {
    const user = await signInTestUser();
    mockApi.get('/me', user);

    await api.get('/me');

    expect(mockTransport.mock.calls[0][0].headers.Authorization).toBe(`Bearer token-${user.id}`);
  });

  it('encode path parameters', async () => {
    mockApi.get('/hashtags/{tag}/posts', buildPage([]));

    await api.get('/hashtags/{tag}/posts', { path: { tag: '麻/?' } });

    expect(mockTransport.mock.calls[0][0].url).toBe('/hashtags/%E9%BA%BB%2F%3F/posts');
  });

  it('time out after 15 seconds', async () => {
    mockApi.get('/me', buildMe());

    await api.get('/me');

    expect(mockTransport.mock.calls[0][0].timeout).toBe(15_000);
  });
});

describe('failures', () => {
  it('expose the status, code, message and fields of a refusal', async () => {
    const refusal = { code: 'invalid', message: 'Check your email.', fields: { email: 'Enter an address.' } };
    mockApi.post('/auth/login', createRefusal(422, refusal));

    await expect(api.post('/auth/login', { body: credentials })).rejects.toMatchObject({
      status: 422,
      ...refusal,
    });
  });

  it('use a general message for a response that is not a refusal', async () => {
    mockApi.post('/auth/logout', createRefusal(502, { message: undefined }));

    await expect(api.post('/auth/logout')).rejects.toThrow('Something went wrong');
  });

  it('say at once that a connection is needed while offline', async () => {
    onlineManager.setOnline(false);

    await expect(api.post('/auth/logout')).rejects.toThrow('needs a connection');
  });

  it('tell a timeout from a lost connection', async () => {
    mockApi.get('/me', createNetworkFailure('timeout'));

    await expect(api.get('/me')).rejects.toThrow('took too long');
  });
});

describe('retries', () => {
  it('repeat a GET after a dropped connection', async () => {
    const user = buildMe();
    mockApi.get('/me', user).mockResolvedValueOnce(createNetworkFailure());

    await expect(api.get('/me')).resolves.toEqual(user);
  });

  it('never repeat a POST', async () => {
    const logIn = mockApi.post('/auth/login', createNetworkFailure());

    await expect(api.post('/auth/login', { body: credentials })).rejects.toThrow();

    expect(logIn).toHaveBeenCalledTimes(1);
  });
});

describe('the session', () => {
  it('expires on a 401', async () => {
    await signInTestUser();
    mockApi.get('/me', createRefusal(401));

    await expect(api.get('/me')).rejects.toThrow();

    expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', hasExpired: true });
  });

  it.each([403, 500])('survives a %i', async (status) => {
    await signInTestUser();
    mockApi.get('/me', createRefusal(status));

    await expect(api.get('/me')).rejects.toThrow();

    expect(useSessionStore.getState().status).toBe('signedIn');
  });

  it('survives a late 401 for a token that has been replaced', async () => {
    const user = await signInTestUser();
    const response = createDeferred<ReturnType<typeof createRefusal>>();
    mockApi.get('/me', () => response.promise);
    const request = api.get('/me');

    await signIn({ token: 'new-token', user });
    response.resolve(createRefusal(401));

    await expect(request).rejects.toThrow();
    expect(useSessionStore.getState().status).toBe('signedIn');
  });

  it("discards a response to the previous account's request", async () => {
    const firstUser = await signInTestUser();
    const response = createDeferred<Me>();
    mockApi.get('/me', () => response.promise);
    const request = api.get('/me');

    await signOut();
    await signInTestUser();
    response.resolve(firstUser);

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });
});
