import { MissedReviewScreen } from '../../screens/calendar/MissedReviewScreen';
import { MedicationDetailScreen } from '../../screens/medications/MedicationDetailScreen';
import { RootStack } from './RootStack';

export const historyRoutes = (
  <>
    <RootStack.Screen name="MissedReview" component={MissedReviewScreen} />
    <RootStack.Screen name="MedicationDetail" component={MedicationDetailScreen} />
  </>
);
