import { openDatabaseAsync } from 'expo-sqlite';

export const connect = (name) => openDatabaseAsync(name);
