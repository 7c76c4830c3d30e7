import { registerRootComponent } from "expo";
import "./src/global.css";
import "./src/widgets/publish";
import { Root } from "./src/app/root";
import { startApp } from "./src/core/start";

startApp();
registerRootComponent(Root);
