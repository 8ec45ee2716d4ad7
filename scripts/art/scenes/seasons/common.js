export const SNOWFIELD = ['#fff', '#bccdee'];
