import { getErrorCode } from '../api/errors';
import { selectDigest, selectEmail, storeEmail } from '../store/alertsSlice';

const EMAIL_REFUSAL_CODES = ['invalid_request', 'rate_limited'];

const serializeDigest = ({ enabled, topics }) => String([enabled, ...[...topics].sort()]);

/** Stores `email` on the server, which mails a confirmation link. An empty `email` deletes it. */
export async function saveDigestEmail({ store, installApi }, email) {
  const request = { ...selectDigest(store.getState()), email };
  store.dispatch(storeEmail(await installApi.putDigestPreferences(request)));
}

/** The phone decides the switch and the topics. The server decides the address, which links change. */
export async function reconcileDigest(context) {
  const { store, installApi } = context;
  const email = selectEmail(store.getState());
  if (email?.isLost) {
    await saveDigestEmail(context, email.address).catch(error => {
      if (!EMAIL_REFUSAL_CODES.includes(getErrorCode(error))) {
        throw error;
      }
    });
  }
  const preferences = await installApi.getDigestPreferences();
  store.dispatch(storeEmail(preferences));
  const digest = selectDigest(store.getState());
  if (serializeDigest(digest) !== serializeDigest(preferences)) {
    await installApi.putDigestPreferences(digest);
  }
}
