import '@/shared/platform/prepare-runtime';
import '@/modules/crash-reports';
import 'expo-router/entry';
