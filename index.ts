import { registerRootComponent } from "expo";
import "./src/global.css";
import { Root } from "./src/app/root";

registerRootComponent(Root);
