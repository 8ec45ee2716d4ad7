export const PASTELS = ['#f7a08a', '#ffd98a', '#8fcfc4', '#f5efe3', '#9fb5e9', '#f0a9c0'];
