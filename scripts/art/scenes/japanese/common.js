import { scatter } from '../../kit/arrange';
import { petal } from '../../kit/plants';

export const SAKURA = ['#e87fa8', '#ffb8d0', '#fff0f5'];
export const petals = (count) => scatter(petal('#ffb8d0'), { count, size: [8, 20], turn: 180 });
