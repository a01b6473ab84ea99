//! Breaks each dependency of two instances under mixed load, then checks the data.

mod checks;
mod load;
mod retrying_client;

use std::{
    sync::{Arc, atomic::Ordering},
    time::{Duration, Instant},
};

use anyhow::{Result, ensure};
use futures_util::future::try_join_all;
use nabz_harness::{
    accounts::{create_admin, create_doctor, create_patient},
    deployment::{Deployment, Instance},
    process::{ServerProcess, wait_until},
    services::start_mysql,
};
use tokio::time::sleep;

use load::Load;

const PATIENT_COUNT: usize = 16;
const DOCTOR_COUNT: usize = 2;
const PHASE_DURATION: Duration = Duration::from_secs(4);
/// Longer than the server's 10-second timeout for a port call.
const STALL_DURATION: Duration = Duration::from_secs(14);

struct Cluster {
    instances: [Instance; 2],
    redis: ServerProcess,
    s3: ServerProcess,
    mysql: ServerProcess,
    deployment: Deployment,
}

#[tokio::main]
async fn main() -> Result<()> {
    println!("Starting MySQL, Redis, SeaweedFS and two instances");
    let mysql_directory = tempfile::tempdir()?;
    let mysql = start_mysql(mysql_directory.path(), &[]).await?;
    let mut deployment =
        Deployment::new(format!("mysql://root@127.0.0.1:{}/nabz", mysql.port).parse()?).await?;
    let redis = deployment.add_redis().await?;
    let s3 = deployment.add_s3().await?;
    let instances = [
        deployment.start_instance().await?,
        deployment.start_instance().await?,
    ];
    let mut cluster = Cluster {
        instances,
        redis,
        s3,
        mysql,
        deployment,
    };

    let load = Arc::new(create_load(&cluster).await?);
    let workers: Vec<_> = (0..PATIENT_COUNT)
        .map(|index| tokio::spawn(load.clone().run_patient(index)))
        .collect();
    inject_faults(&mut cluster, &load).await?;
    load.is_stopping.store(true, Ordering::Relaxed);
    try_join_all(workers)
        .await?
        .into_iter()
        .collect::<Result<()>>()?;

    let mut violation_total = 0;
    for (name, violation_count) in checks::count_violations(&cluster, &load).await? {
        println!("{name:<52} {violation_count}");
        violation_total += violation_count;
    }
    ensure!(
        violation_total == 0,
        "the fault run found {violation_total} violations"
    );
    println!("The fault run is clean.");
    Ok(())
}

async fn create_load(cluster: &Cluster) -> Result<Load> {
    let instance = &cluster.instances[0];
    let admin = create_admin(&cluster.deployment, instance).await?;
    let mut load = Load::new(&cluster.instances, cluster.deployment.jazzcash.clone());
    for _ in 0..DOCTOR_COUNT {
        load.doctor_ids
            .push(create_doctor(instance, &admin).await.id);
    }
    for _ in 0..PATIENT_COUNT {
        load.patients.push(create_patient(instance).await);
    }
    Ok(load)
}

async fn inject_faults(cluster: &mut Cluster, load: &Load) -> Result<()> {
    let crashes = [
        ("An instance killed", &mut cluster.instances[0].process),
        ("MySQL killed", &mut cluster.mysql),
        ("Redis killed", &mut cluster.redis),
    ];
    sleep(PHASE_DURATION).await;
    for (fault_name, process) in crashes {
        process.stop("KILL").await?;
        sleep(PHASE_DURATION).await;
        process.restart().await?;
        measure_recovery(fault_name, load).await?;
    }

    cluster.deployment.jazzcash.set_stalling(true);
    sleep(STALL_DURATION).await;
    cluster.deployment.jazzcash.set_stalling(false);
    measure_recovery("The gateway timing out", load).await?;

    cluster.s3.send_signal("STOP")?;
    sleep(STALL_DURATION).await;
    cluster.s3.send_signal("CONT")?;
    measure_recovery("The file store timing out", load).await
}

async fn measure_recovery(fault_name: &str, load: &Load) -> Result<()> {
    let fault_ended_at = Instant::now();
    load.lock_ledger().active_patient_indexes.clear();
    wait_until("every patient completes an operation", async || {
        Ok(load.lock_ledger().active_patient_indexes.len() == PATIENT_COUNT)
    })
    .await?;
    println!(
        "{fault_name}: every patient was served {:.1?} after it ended",
        fault_ended_at.elapsed()
    );
    sleep(PHASE_DURATION).await;
    Ok(())
}
