import { registerRootComponent } from "expo";
import "./src/global.css";
import { Root } from "./src/app/root";
import { startApp } from "./src/core/start";

startApp();
registerRootComponent(Root);
