-- Stored copies can hold a location between their samples. The named queue runs one job at a time.
SELECT graphile_worker.add_job('strip_video', json_build_object('photoId', id), queue_name => 'strip_video')
FROM photos
WHERE video_format IS NOT NULL;
