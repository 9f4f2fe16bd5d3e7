export { DailyScreen as default } from "@/components/features/daily/DailyScreen";
