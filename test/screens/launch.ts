import AsyncStorage from '@react-native-async-storage/async-storage';
import { getNetworkStateAsync } from 'expo-network';
import { renderRouter, screen } from 'expo-router/testing-library';
import { getDocs } from 'firebase/firestore/lite';
import { fetchProfile } from '@/lib/account/auth';
import { fetchDoc } from '@/lib/firebase';
import { openCloud } from '@/lib/ledger/cloud';
import { overNetwork } from '@/lib/network';
import { fetchPortfolios } from '@/lib/portfolios';
import { queryClient } from '@/lib/queries';
import { useLedgerStore } from '@/stores/ledger';
import { useScreenerStore } from '@/stores/screener';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { useTrays } from '@/stores/trays';
import { storedInFirestore, storedOnDevice } from '../support/fixtures';
import { memoryCloud } from '../support/memoryCloud';

const PATIENCE = { timeout: 10_000 };

/** Starts the whole app at a route: for the fixture's investor, or on a new device for a guest. */
export async function launch(route, { isGuest = false, isOnline = true } = {}) {
  queryClient.clear();
  for (const store of [useSession, useSettings, useLedgerStore, useScreenerStore, useTrays])
    await store.setState(store.getInitialState());
  await AsyncStorage.clear();
  if (!isGuest) await AsyncStorage.multiSet(Object.entries(storedOnDevice('v1')));

  const docs = storedInFirestore('v1');
  const answer = (reply) => overNetwork(async () => reply);
  getNetworkStateAsync.mockResolvedValue({ isConnected: isOnline });
  fetchDoc.mockImplementation((path) => answer(docs[path] ?? null));
  getDocs.mockResolvedValue({ docs: [{ data: () => docs['news/n%2F1'] }] });
  fetchProfile.mockImplementation(() => answer({ displayName: '林悦', role: 'investor' }));
  fetchPortfolios.mockImplementation(() => answer({ portfolios: [docs['users/lin/portfolios/mix']], next: null }));
  openCloud.mockReturnValue(memoryCloud(Date.now).connect(answer));
  renderRouter('./app', { initialUrl: route });
}

export const findText = (words) => screen.findAllByText(words, {}, PATIENCE).then(([first]) => first);
export const findLabel = (label) => screen.findAllByLabelText(label, {}, PATIENCE).then(([first]) => first);
