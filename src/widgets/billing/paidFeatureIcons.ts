import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Music from 'lucide-react-native/icons/music';
import Pill from 'lucide-react-native/icons/pill';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type { PaidFeature } from '../../shared/navigation/settingsParams';

/** In the order of the Paywall's list. */
export const PAID_FEATURE_ICONS: Record<PaidFeature, LucideIcon> = {
  medications: Pill,
  plans: Repeat,
  homeWidget: LayoutGrid,
  privateWording: EyeOff,
  sounds: Music,
  csvExport: FileSpreadsheet,
  appLock: ScanFace,
};
