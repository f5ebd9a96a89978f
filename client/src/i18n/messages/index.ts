export { common } from "./common";
export { format } from "./format";
export { plan } from "./plan";
export { route } from "./route";
export { signIn } from "./signIn";
export { tripForm } from "./tripForm";
