import { Box } from "@/components/lean/lean";

interface TaskBoxProps {
  done: boolean;
  label?: string;
}

export function TaskBox({ done, label }: TaskBoxProps) {
  return (
    <Box
      label={label}
      className={`h-[18px] w-[18px] items-center justify-center rounded-[5px] ${done ? "bg-primary" : "border-[1.5px] border-outline"}`}
    >
      {done ? (
        <Box className="mb-0.5 h-2.5 w-1.5 rotate-45 border-primary-foreground border-r-2 border-b-2" />
      ) : null}
    </Box>
  );
}
