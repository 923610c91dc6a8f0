export { ActivitiesScreen as default } from '../../../src/components/activity/list/ActivitiesScreen';
