import AsyncStorage from '@react-native-async-storage/async-storage';
import { getNetworkStateAsync } from 'expo-network';
import { renderRouter, screen } from 'expo-router/testing-library';
import { fetchProfile } from '@/lib/user/auth';
import { writeWithinQuota } from '@/lib/community/quota';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { openRemoteStore } from '@/lib/ledger/remoteStore';
import { watchDoc, watchList } from '@/lib/common/live';
import { overNetwork } from '@/lib/common/network';
import { fetchPage } from '@/lib/common/firebase/pages';
import { queryClient } from '@/lib/common/queries';
import { useLedgerStore } from '@/stores/ledger/ledger';
import { useImportAnswers } from '@/stores/ledger/importAnswers';
import { useImportUpdates } from '@/stores/ledger/importUpdates';
import { useUpgradeNotice } from '@/stores/ledger/upgradeNotice';
import { useNoticeSwitches } from '@/stores/user/noticeSwitches';
import { useScreenerStore } from '@/stores/funds/screener';
import { useSession } from '@/stores/user/session';
import { useSettings } from '@/stores/user/settings';
import { useTrays } from '@/stores/funds/trays';
import { usePostDrafts } from '@/stores/community/postDrafts';
import { storedInFirestore, storedOnDevice } from '../support/fixtures';
import { memoryRemoteStore } from '../support/memoryRemoteStore';
import { matchesIn } from '../support/memoryQueries';

// React records a stack for every element that it creates, and Jest asks for ten times the usual depth.
Error.stackTraceLimit = 10;

const FIND_OPTIONS = { timeout: 10_000 };

/**
 * Starts the whole app at a route: for the fixture's investor, or on a new device for a guest. `docs` and `device` join
 * the fixture's. Returns the server's documents by path, which a test may change.
 */
export async function launch(
  route,
  { isGuest = false, isOnline = true, role = 'investor', docs: more = {}, device = {} } = {},
) {
  queryClient.clear();
  for (const store of [
    useSession,
    useSettings,
    useLedgerStore,
    useUpgradeNotice,
    useImportAnswers,
    useImportUpdates,
    useScreenerStore,
    useTrays,
    useNoticeSwitches,
    usePostDrafts,
  ])
    await store.setState(store.getInitialState(), true);
  await AsyncStorage.clear();
  if (!isGuest) await AsyncStorage.multiSet(Object.entries({ ...storedOnDevice('v1'), ...device }));

  const docs = { ...storedInFirestore('v1'), ...more };
  docs['users/lin'] = { ...docs['users/lin'], role };
  const answer = (reply) => overNetwork(async () => reply);
  getNetworkStateAsync.mockResolvedValue({ isConnected: isOnline });
  fetchDoc.mockImplementation((path) => answer(docs[path] ?? null));
  fetchPage.mockImplementation((asked, after) =>
    answer({ docs: after ? [] : matchesIn(docs, asked), cursors: [], next: null }),
  );
  const watch = (value, { onValue, onLost }) => {
    answer(value).then(onValue, onLost);
    return () => {};
  };
  watchDoc.mockImplementation((path, watcher) => watch(docs[path] ?? null, watcher));
  watchList.mockImplementation((asked, size, watcher) => watch(matchesIn(docs, asked).slice(0, size), watcher));
  writeWithinQuota.mockReset().mockImplementation((_, write) => answer(!!Object.assign(docs, write.docs)));
  fetchProfile.mockImplementation(() => answer(docs['users/lin']));
  const remoteStores = {};
  openRemoteStore.mockImplementation(
    (db, uid, collection) => (remoteStores[collection?.name] ??= memoryRemoteStore(Date.now).connect(answer)),
  );
  renderRouter('./app', { initialUrl: route });
  return docs;
}

function stringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(stringsOutsideText);
}

/** A phone refuses a string outside a Text, which the web and the test renderer both let by. */
function firstOnValidScreen([first]) {
  expect([screen.toJSON()].flat().flatMap(stringsOutsideText)).toEqual([]);
  return first;
}

export const findText = (words) => screen.findAllByText(words, {}, FIND_OPTIONS).then(firstOnValidScreen);
export const findLabel = (label) => screen.findAllByLabelText(label, {}, FIND_OPTIONS).then(firstOnValidScreen);
