export { HomeScreen as default } from "@/components/features/home/HomeScreen";
