import { deferredScreen } from '@/widgets/deferred-screen';

export default deferredScreen('PublishScreen');
