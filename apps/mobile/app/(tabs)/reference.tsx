export { ReferenceScreen as default } from "@/components/features/reference/ReferenceScreen";
