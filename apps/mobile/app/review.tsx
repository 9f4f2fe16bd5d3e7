export { ReviewScreen as default } from "@/components/features/review/ReviewScreen";
