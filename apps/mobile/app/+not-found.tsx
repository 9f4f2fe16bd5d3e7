export { NotFoundScreen as default } from "@/components/features/errors/NotFoundScreen";
