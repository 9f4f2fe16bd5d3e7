export { ProgressScreen as default } from "@/components/features/progress/ProgressScreen";
