import type { LucideIcon } from 'lucide-react-native';
import Package from 'lucide-react-native/icons/package';
import SprayCan from 'lucide-react-native/icons/spray-can';
import type { Product } from '@/backend/types';
import { getDecorativeTone, type Tone } from '@/theme/tones';

export function getProductAppearance(product: Product): { icon: LucideIcon; tone: Tone } {
  return {
    icon: product.unit === 'each' ? Package : SprayCan,
    tone: getDecorativeTone(product.category),
  };
}
