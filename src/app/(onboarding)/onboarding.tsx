export { OnboardingSteps as default } from '@/components/onboarding/OnboardingSteps';
