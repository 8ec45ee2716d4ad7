import { GlassCard } from '../../components/GlassCard';
import { GradientScreen } from '../../components/GradientScreen';
import { Point } from './components/Point';
import { PurchaseCard } from './components/PurchaseCard';
import { SimulatedStore } from './components/SimulatedStore';
import { BENEFITS } from './constants';

export default function PremiumScreen() {
  return (
    <GradientScreen title="Make it yours" subtitle="One purchase unlocks it all. No subscription.">
      <GlassCard>
        {BENEFITS.map((benefit) => (
          <Point key={benefit.title} {...benefit} />
        ))}
      </GlassCard>
      <PurchaseCard />
      <SimulatedStore />
    </GradientScreen>
  );
}
