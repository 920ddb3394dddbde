package jobs

func (w *Worker) listTasks() []task {
	return []task{}
}
