export { WizardScreen as default } from "@/lib/components/wizard/wizard-screen";
