export { TimedScreen as default } from "@/components/features/timed/TimedScreen";
