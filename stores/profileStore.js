import { createStore } from 'zustand/vanilla';
import { readChart } from '../database/chartRepository';
import { findProfile, saveProfileWithChart } from '../database/profileRepository';
import { getBirthUtc, PROFILE_ID } from '../engine/birth/profile';
import { computeNatalChart } from '../engine/chart/natalChart';

function readProfileState(database) {
  const profile = findProfile(database);
  return { profile, natalChart: profile && readChart(database, profile.chartVersion) };
}

/** Holds the profile and its current chart. Both are null until birth data is saved. */
export function createProfileStore({ services, database }) {
  return createStore((set, get) => ({
    ...readProfileState(database),

    reloadState: () => set(readProfileState(database)),

    /** Saves `birthData` with the next chart version. On failure it throws and saves nothing. */
    saveBirthData(birthData) {
      const chartVersion = (get().profile?.chartVersion ?? 0) + 1;
      const profile = {
        ...birthData,
        id: PROFILE_ID,
        birthUtc: getBirthUtc(birthData),
        chartVersion,
        updatedAt: Date.parse(services.clock.getNowUtc()),
      };
      const natalChart = { chartVersion, ...computeNatalChart(profile) };
      saveProfileWithChart(database, profile, natalChart);
      set({ profile, natalChart });
    },

    setHouseSystem(houseSystem) {
      const { profile, saveBirthData } = get();
      if (houseSystem !== profile.houseSystem) {
        saveBirthData({ ...profile, houseSystem });
      }
    },
  }));
}
