export { PrivacyScreen as default } from "@/components/features/settings/PrivacyScreen";
