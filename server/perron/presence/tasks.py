from perron.task_router import TaskRouter

task_router = TaskRouter()
