import { execSync } from "node:child_process";
import { existsSync } from "node:fs";

// npm builds a package from a git URL through `prepare` alone. pnpm runs it on every install of a
// working copy too, which it marks with this file, and there a build would only be in the way.
if (!existsSync("node_modules/.modules.yaml")) execSync("npm run build", { stdio: "inherit" });
