import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { zustandStorage } from '@/lib/common/device/deviceStorage';

type Stored<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/** A store that outlasts a restart. The launch reads it back before the first screen. */
export function storedOnDevice<State extends object>(name: string, initial: State): Stored<State> {
  return create<State>()(
    persist(() => initial, { name, version: 1, storage: createJSONStorage(() => zustandStorage), skipHydration: true }),
  );
}
